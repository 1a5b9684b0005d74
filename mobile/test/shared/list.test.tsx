import { fireEvent, render, screen } from '@testing-library/react-native';
import { PagedList, Text } from '@/components/shared';

function show(state) {
  const pages = {
    error: null,
    refreshing: false,
    refresh: jest.fn(),
    hasMore: false,
    loadingMore: false,
    moreError: null,
    loadMore: jest.fn(),
    ...state,
  };
  render(
    <PagedList
      pages={pages}
      header={<Text>Filters</Text>}
      empty={<Text>Nothing yet</Text>}
      keyOf={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
    />,
  );
  return pages;
}

test('while loading, the header stays over a skeleton', async () => {
  show({});
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByText('Filters')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing yet')).toBeNull();
});

test('rows from the phone do not hide that the rest failed to load', async () => {
  show({ data: ['Queued'], error: { message: 'No answer.' } });
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText('No answer.')).toBeOnTheScreen();
});

test('an empty list says so', async () => {
  show({ data: [] });
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('a failed list gives the reason and tries again', async () => {
  const pages = show({ error: { message: 'No answer.' } });
  expect(await screen.findByText('No answer.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(pages.refresh).toHaveBeenCalledTimes(1);
});

test('the end of the list asks for more', async () => {
  const pages = show({ data: ['Pho'], hasMore: true });
  await screen.findByText('Pho');
  expect(pages.loadMore).toHaveBeenCalled();
});

test('a failed page keeps the rows and waits for Retry', async () => {
  const pages = show({ data: ['Pho'], hasMore: true, moreError: { message: 'No answer.' } });
  await screen.findByText('Pho');
  expect(pages.loadMore).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(pages.loadMore).toHaveBeenCalledTimes(1);
});
