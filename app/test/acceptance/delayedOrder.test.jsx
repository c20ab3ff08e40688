import { screen } from '@testing-library/react-native';
import { addDays, todayIn } from '../../../domain/calendar.js';
import theme from '../../src/themes/theme';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { tap } from '../support/user';

const standIn = withStandIn();
const RED = { color: theme.colors.danger };

test('Delayed order: the Dashboard counts 1, and the order is shown in red', async () => {
  const { manager, technician, addOrder } = await standIn.newFirm();
  const yesterday = addDays(todayIn('UTC'), -1);
  const late = await addOrder({ assignee_id: technician.id, due_date: yesterday });
  const onTime = await addOrder({ assignee_id: technician.id });

  await renderApp(manager);
  expect(await screen.findByText(late.number)).toHaveStyle(RED);

  await tap('1 Delayed');
  await screen.findByRole('button', { name: 'Remove filter: Delayed orders' });
  expect(await screen.findByText(late.number)).toHaveStyle(RED);
  expect(screen.queryByText(onTime.number)).toBeNull();

  await tap('Remove filter: Delayed orders');
  expect(await screen.findByText(onTime.number)).not.toHaveStyle(RED);
});
