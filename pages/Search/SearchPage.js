import {say} from '../../logic/localization';
import {HymnSearch} from '../shared/HymnSearch';
import {Page} from '../shared/Page';
import {useOpenHymn} from '../shared/useOpenHymn';

export function SearchPage() {
  return (
    <Page hasKeyboard hasPad title={say('tabs.search')}>
      <HymnSearch listID="search" onChoose={useOpenHymn()} />
    </Page>
  );
}
