import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagedList from '../../src/components/organisms/PagedList';

const listOf = (ids) => (
  <PagedList
    list={{ items: ids.map((id) => ({ id })) }}
    renderItem={({ id }) => <Text>{id}</Text>}
    empty={{ title: 'None' }}
  />
);

test('a row may report its size after a search has removed it', async () => {
  render(listOf(['first', 'second', 'third']));
  let cell = await screen.findByText('third');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 48 } } })).not.toThrow();
});
