import {screen} from '@testing-library/react-native';

import {launch, openHymn, relaunch, tap, type} from '../../jest/app';
import {disk} from '../../jest/disk';
import {collectionsOf} from '../../tools/book/userData';

const launchWith = numbersByName => launch(collectionsOf(numbersByName));

const rowOf = position =>
  screen.queryByTestId(`collections.collection.${position}`);

test('a rename refuses a blank name, and gives a taken one a suffix', async () => {
  await launchWith({Retiro: [2, 3], Domingo: [1]});
  await tap('tab.collections', 'collections.collection.2', 'collection.rename');
  await type('name.input', '  ');
  await tap('name.save');
  expect(screen.getByRole('alert')).toHaveTextContent(/name/);
  await type('name.input', 'domingo');
  await tap('name.save');
  await relaunch();
  await tap('tab.collections');
  expect(rowOf(2)).toHaveTextContent(/domingo \(2\)2 hymns/);
});

test('Delete asks first, goes back to the list and spares the others', async () => {
  await launchWith({Retiro: [2, 3], Domingo: [1]});
  await tap('tab.collections', 'collections.collection.1');
  await tap('collection.delete', 'confirm.no', 'collection.delete');
  await tap('confirm.yes');
  expect(rowOf(1)).toHaveTextContent(/Retiro2 hymns/);
  expect(rowOf(2)).toBeNull();
  expect(disk.get('items')).toMatchObject([{hymnNumbers: [2, 3]}]);
});

test('a hymn can be added to the last of thirty collections', async () => {
  const names = Array.from({length: 30}, (_, index) => `Culto ${index + 1}`);
  await launchWith(Object.fromEntries(names.map(name => [name, []])));
  await openHymn(45);
  await tap('hymn.addToCollection', 'addTo.row.30', 'hymn.addToCollection');
  expect(screen.getByTestId('addTo.row.30')).toBeChecked();
  expect(screen.getByTestId('addTo.row.29')).not.toBeChecked();
});

test('"New collection" from a hymn holds that hymn, and the notice names it', async () => {
  await launchWith({Domingo: []});
  await openHymn(45);
  await tap('hymn.addToCollection', 'addTo.new');
  await type('name.input', 'Domingo');
  await tap('name.save');
  expect(screen.getByText('Added hymn 45 to “Domingo (2)”')).toBeVisible();
  await tap('nav.back', 'tab.collections');
  expect(rowOf(1)).toHaveTextContent(/Domingo \(2\)1 hymn/);
});
