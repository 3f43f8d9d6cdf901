import { serializeSignedContent } from '../../domain/inspection';
import { getSignatureDraftKey } from '../../storage/drafts';
import type { LocalInspectionResult } from '../../storage/queries/inspection';
import { useCommands } from '../useCommands';
import { useDraft } from '../useDraft';

/** A signature is a PNG data URI, or null while its pad is empty. */
export interface SignatureValues {
  managerSignature: string | null;
  contactName: string;
  contactSignature: string | null;
}

interface SignatureDraft extends SignatureValues {
  inspectionId: string;
  signedContent: string;
}

export interface Signatures {
  /** Undefined until the draft has been read. */
  initialValues: SignatureValues | undefined;
  saveDraft(values: SignatureValues): Promise<void>;
  complete(values: SignatureValues & { managerSignature: string }): Promise<void>;
}

const EMPTY_VALUES: SignatureValues = {
  managerSignature: null,
  contactName: '',
  contactSignature: null,
};

/** Restores drawn signatures only for exactly the ratings under which they were drawn. */
function restoreValues(
  draft: SignatureDraft | null,
  shown: LocalInspectionResult,
): SignatureValues {
  if (draft?.inspectionId !== shown.inspection.id) return EMPTY_VALUES;
  const { managerSignature, contactName, contactSignature } = draft;
  return draft.signedContent === serializeSignedContent(shown)
    ? { managerSignature, contactName, contactSignature }
    : { ...EMPTY_VALUES, contactName };
}

/** Stores the signatures under `shown`, first as a draft and then as the completed inspection. */
export function useSignatures(shown: LocalInspectionResult): Signatures {
  const { inspection, ratings } = shown;
  const commands = useCommands();
  const draftKey = getSignatureDraftKey(inspection.areaId);
  const draft = useDraft<SignatureDraft>(draftKey);
  return {
    initialValues: draft.isPending ? undefined : restoreValues(draft.data ?? null, shown),
    saveDraft: (values) =>
      commands.saveDraft(draftKey, {
        ...values,
        inspectionId: inspection.id,
        signedContent: serializeSignedContent(shown),
      } satisfies SignatureDraft),
    async complete({ managerSignature, contactName, contactSignature }) {
      await commands.completeInspection({
        inspection,
        ratings,
        managerSignatureKey: await commands.importMedia(managerSignature, 'signature'),
        contactName: contactName.trim() || null,
        contactSignatureKey:
          contactSignature && (await commands.importMedia(contactSignature, 'signature')),
      });
    },
  };
}
