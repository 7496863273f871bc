import {useEffect} from 'react';
import {ScrollView} from 'react-native';

import {TitleBar} from '../../components/bars/TitleBar';
import {EmptyState} from '../../components/lists/EmptyState';
import {takeOverPlainView} from '../../device/plainView';

/** It is not built on Page, which may be what failed. */
export function FaultPage({title, testID, ...advice}) {
  useEffect(() => {
    takeOverPlainView();
  }, []);
  return (
    <>
      <TitleBar title={title} />
      <ScrollView testID={testID}>
        <EmptyState glyph="error-outline" {...advice} />
      </ScrollView>
    </>
  );
}
