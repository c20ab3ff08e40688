import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createAppStore } from './createAppStore';
import { keepInSync } from './sync/keepInSync';

const StoreProvider = ({ children }) => {
  const [store] = useState(createAppStore);
  useEffect(() => keepInSync(store), [store]);
  return <Provider store={store}>{children}</Provider>;
};

export default StoreProvider;
