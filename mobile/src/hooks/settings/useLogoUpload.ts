import { updateCompany } from '../../api/company';
import { uploadMedia } from '../../api/media';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useApiClient } from '../useApiClient';
import { useLocalStore } from '../useLocalStore';
import { useOnlineMutation, type OnlineMutation } from '../useOnlineMutation';

/** Lets the user pick an image and makes it the company's logo. Cancelling changes nothing. */
export function useLogoUpload(): OnlineMutation<void> {
  const client = useApiClient();
  const { files } = useLocalStore();
  const { generateId, imagePicker } = useAdapters();
  return useOnlineMutation(async () => {
    const image = await imagePicker.pickImage();
    if (!image) return;
    const key = generateId();
    const fileName = `logo-${key}.png`;
    await files.importFile(image.uri, fileName);
    try {
      await uploadMedia(client, files, { key, kind: 'logo', fileName });
    } finally {
      await files.deleteFile(fileName);
    }
    await updateCompany(client, { logoKey: key });
  });
}
