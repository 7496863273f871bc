import {say} from '../../logic/localization';
import {PadButton} from '../Pad/PadButton';
import {HymnSearch} from '../shared/HymnSearch';
import {Page} from '../shared/Page';
import {useOpenHymn} from '../shared/useOpenHymn';

export function SearchPage() {
  return (
    <Page actions={<PadButton />} hasKeyboard title={say('tabs.search')}>
      <HymnSearch listID="search" onChoose={useOpenHymn()} />
    </Page>
  );
}
