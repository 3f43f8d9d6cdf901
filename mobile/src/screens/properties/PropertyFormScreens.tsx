import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createProperty, updateProperty } from '../../api/properties';
import {
  AdministrationNotice,
  Banner,
  Header,
  requiredText,
  Screen,
  ScrollContent,
  useAppForm,
  useIsFormDirty,
  useLeaveGuard,
  validateWith,
  z,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useNewId } from '../../hooks/properties/useNewId';
import { usePropertyDetail } from '../../hooks/properties/usePropertyQueries';
import { useWhileFocused } from '../../hooks/properties/useWhileFocused';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import type { RootScreenProps } from '../../navigation/types';
import { RecordScreen } from './shared/RecordScreen';

const MAX_ADDRESS_LENGTH = 300;

const schema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  addressText: z.string().trim().max(MAX_ADDRESS_LENGTH),
});

type PropertyValues = z.infer<typeof schema>;

interface PropertyFormProps {
  title: string;
  initialValues: PropertyValues;
  sendRequest: (values: PropertyValues) => Promise<void>;
  onSaved: () => void;
}

function PropertyForm({
  title,
  initialValues,
  sendRequest,
  onSaved,
}: PropertyFormProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const runWhileFocused = useWhileFocused();
  const save = useOnlineMutation(sendRequest, { errorDisplay: 'inline' });
  const form = useAppForm({
    defaultValues: initialValues,
    ...validateWith(schema),
    onSubmit: async ({ value }) => {
      if (!(await save.run(value))) return;
      allowLeave();
      runWhileFocused(onSaved);
    },
  });
  const { allowLeave } = useLeaveGuard(useIsFormDirty(form));
  const footer = (
    <form.AppForm>
      <form.SubmitButton label={t('common:save')} />
    </form.AppForm>
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <ScrollContent>
        {save.errorMessage ? (
          <Banner tone="error" message={save.errorMessage} />
        ) : (
          <AdministrationNotice />
        )}
        <form.AppField name="name">
          {(field) => (
            <field.Text
              label={t('common:name')}
              placeholder={t('property.namePlaceholder')}
              autoCapitalize="words"
              autoFocus
            />
          )}
        </form.AppField>
        <form.AppField name="addressText">
          {(field) => (
            <field.Text
              label={t('property.address')}
              hint={t('property.addressHint')}
              placeholder={t('property.addressPlaceholder')}
              autoCapitalize="words"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
      </ScrollContent>
    </Screen>
  );
}

export function NewPropertyScreen({ navigation }: RootScreenProps<'NewProperty'>): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const propertyId = useNewId();
  return (
    <PropertyForm
      title={t('property.new')}
      initialValues={{ name: '', addressText: '' }}
      sendRequest={(values) => createProperty(client, { id: propertyId, ...values })}
      onSaved={() => navigation.replace('Property', { propertyId })}
    />
  );
}

export function EditPropertyScreen({
  route,
  navigation,
}: RootScreenProps<'EditProperty'>): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const query = usePropertyDetail(route.params.propertyId);
  return (
    <RecordScreen query={query} title={t('property.edit')}>
      {({ id, name, addressText }) => (
        <PropertyForm
          title={t('property.edit')}
          initialValues={{ name, addressText }}
          sendRequest={(values) => updateProperty(client, id, values)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </RecordScreen>
  );
}
