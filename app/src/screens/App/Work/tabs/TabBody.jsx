import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import ScrollBody from '../../../../components/molecules/ScrollBody';
import { useOrderContext } from '../orderContext';
import OrderNotices from '../OrderNotices';
import StatusStrip from '../StatusStrip';

/** A tab's scrolling column under the order's status and notices, which it brings into sight after signing. */
const TabBody = ({ children }) => {
  const { order } = useOrderContext();
  const body = useRef(null);
  const finishState = order.finish?.state;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (finishState && isFocused) body.current.scrollTo({ y: 0, animated: false });
  }, [finishState, isFocused]);

  return (
    <ScrollBody ref={body}>
      <StatusStrip order={order} />
      <OrderNotices />
      {children}
    </ScrollBody>
  );
};

export default TabBody;
