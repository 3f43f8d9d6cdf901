import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen, ScrollContent, useAppForm, useToast, validateWith, z } from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { SignatureValues } from '../../hooks/inspection/useSignatures';
import { useAdapters } from '../../providers/AdaptersProvider';
import { SignatureField } from './SignatureField';

interface SignatureFormProps {
  header: ReactNode;
  /** Shown in the footer, where it cannot move a pad under the finger. */
  notice: ReactNode;
  initialValues: SignatureValues;
  onChange: (values: SignatureValues) => Promise<void>;
  onComplete: (values: SignatureValues & { managerSignature: string }) => Promise<void>;
  /** Shown above the pads. */
  children: ReactNode;
}

function useSignatureSchema(): z.ZodType<SignatureValues> {
  const { t } = useTranslation('inspection');
  const signature = z.string().nullable();
  return z
    .object({ managerSignature: signature, contactName: z.string(), contactSignature: signature })
    .refine((values) => values.managerSignature, {
      path: ['managerSignature'],
      message: t('signature.managerRequired'),
    })
    .refine((values) => values.contactName.trim() || !values.contactSignature, {
      path: ['contactName'],
      message: t('signature.contactNameRequired'),
    })
    .refine((values) => values.contactSignature || !values.contactName.trim(), {
      path: ['contactSignature'],
      message: t('signature.contactSignatureRequired'),
    });
}

export function SignatureForm(props: SignatureFormProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const { haptics } = useAdapters();
  const showToast = useToast();
  const schema = useSignatureSchema();
  const [defaultValues] = useState(props.initialValues);
  const [isDrawing, setIsDrawing] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const showFailure = (): void => showToast({ tone: 'error', message: t('saveFailed') });

  const form = useAppForm({
    defaultValues,
    ...validateWith(schema),
    listeners: {
      onChange: ({ formApi }) => void props.onChange(formApi.state.values).catch(showFailure),
    },
    onSubmit: async ({ value: { managerSignature, ...contact } }) => {
      if (managerSignature)
        await props.onComplete({ managerSignature, ...contact }).catch(showFailure);
    },
    onSubmitInvalid: ({ value }) => {
      haptics.play('error');
      // On a small phone, only one of the two pads is in view.
      if (value.managerSignature) scrollRef.current?.scrollToEnd();
      else scrollRef.current?.scrollTo({ y: 0 });
    },
  });

  const footer = (
    <form.AppForm>
      {props.notice}
      <form.SubmitButton icon="check" label={t('signature.complete')} />
    </form.AppForm>
  );

  return (
    <Screen header={props.header} footer={footer}>
      <ScrollContent ref={scrollRef} scrollEnabled={!isDrawing}>
        {props.children}
        <form.AppField name="managerSignature">
          {(field) => (
            <SignatureField
              title={t('signature.manager')}
              padLabel={t('signature.manager')}
              value={field.state.value}
              error={field.state.meta.errors[0]?.message}
              onChange={field.handleChange}
              onDrawingChange={setIsDrawing}
            />
          )}
        </form.AppField>
        <form.AppField name="contactSignature">
          {(field) => (
            <SignatureField
              isOptional
              title={t('signature.contact')}
              padLabel={t('signature.contactPad')}
              value={field.state.value}
              error={field.state.meta.errors[0]?.message}
              onChange={field.handleChange}
              onDrawingChange={setIsDrawing}
            >
              <form.AppField name="contactName">
                {(nameField) => (
                  <nameField.Text
                    hideLabel
                    label={t('common:name')}
                    placeholder={t('common:name')}
                    autoCapitalize="words"
                    autoCorrect={false}
                    maxLength={MAX_NAME_LENGTH}
                    returnKeyType="done"
                  />
                )}
              </form.AppField>
            </SignatureField>
          )}
        </form.AppField>
      </ScrollContent>
    </Screen>
  );
}
