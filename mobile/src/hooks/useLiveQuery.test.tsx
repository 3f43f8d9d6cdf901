import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';
import { buildForeman, buildTask } from '../../../test/server/rows';

const findCovered = (text: string) => screen.queryByText(text, { includeHiddenElements: true });

test('a covered task list follows changes to its tasks', async () => {
  const { deliverRows } = await renderApp({
    member: buildForeman(),
    route: 'SyncStatus',
    rows: { tasks: [buildTask({ pointLabel: 'Old label' })] },
  });
  await waitFor(() => expect(findCovered('Old label')).not.toBeNull());

  await deliverRows({ tasks: [buildTask({ pointLabel: 'New label' })] });

  await waitFor(() => expect(findCovered('New label')).not.toBeNull());
});
