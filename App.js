import {useEffect, useState} from 'react';
import {Provider, useDispatch, useSelector} from 'react-redux';

import {createStore} from './data/store/createStore';
import {finishLaunch, loadEssentials, selectLaunch} from './data/store/launch';
import {Frame} from './navigation/Frame';
import {Routes} from './navigation/Routes';
import {DamagedBookPage} from './pages/Faults/DamagedBookPage';
import {FaultGuard} from './pages/Faults/FaultGuard';
import {afterPaint} from './pages/shared/afterPaint';

function startStore() {
  const store = createStore();
  store.dispatch(loadEssentials());
  return store;
}

function Launch() {
  const dispatch = useDispatch();
  const stage = useSelector(selectLaunch);
  useEffect(() => {
    if (stage === 'ready') {
      return afterPaint(() => dispatch(finishLaunch()));
    }
  }, [dispatch, stage]);

  if (stage === 'damagedBook') {
    return <DamagedBookPage />;
  }
  return stage === 'ready' && <Routes />;
}

export function App() {
  const [store] = useState(startStore);
  return (
    <Provider store={store}>
      <Frame>
        <FaultGuard>
          <Launch />
        </FaultGuard>
      </Frame>
    </Provider>
  );
}
