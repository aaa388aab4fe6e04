import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../dev/testing/renderApp';

it.each([
  ['Live', 'GET /tables'],
  ['Events', 'GET /events'],
  ['Documents', 'GET /documents'],
  ['Reports', 'GET /reports'],
])('loads %s only when it is opened', async (tab, route) => {
  const { server } = await renderApp();
  // Marking the events as read would refetch their list.
  server.setFailure('hang', 'POST /events/read');
  // The notification catch-up also reads events, whichever tab is open.
  const countRequests = () =>
    server.listRequests(route).filter(({ params }) => !params.afterSequence).length;
  const countBeforeOpening = countRequests();

  await pressControl('tab', tab);

  expect([countBeforeOpening, countRequests()]).toEqual([0, 1]);
});

it.each(['Live', 'Events'])('hides %s from an accountant', async (name) => {
  await renderApp({ permissions: ['sales.view', 'doc.view', 'report.run', 'profit.view'] });

  expect(screen.queryByRole('tab', { name })).not.toBeOnTheScreen();
});

it.each([
  ['phone', 0],
  ['tablet', 3],
] as const)('on a %s lists %i tools in the menu', async (device, expectedCount) => {
  await renderApp({ device });

  expect(screen.queryAllByRole('tab', { name: /Messages|Price update|Settings/ })).toHaveLength(
    expectedCount,
  );
});
