import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import ScrollBody from '../../../../components/molecules/ScrollBody';
import { useOrderContext } from '../orderContext';
import OrderNotices from '../OrderNotices';
import StatusStrip from '../StatusStrip';

/** A tab's scrolling column under the order's status and notices, which it brings into sight after signing. */
const TabBody = ({ children }) => {
  const { order } = useOrderContext();
  const body = useRef(null);
  const finishState = order.finish?.state;

  useFocusEffect(
    useCallback(() => {
      if (finishState) body.current.scrollTo({ y: 0, animated: false });
    }, [finishState]),
  );

  return (
    <ScrollBody ref={body}>
      <StatusStrip order={order} />
      <OrderNotices />
      {children}
    </ScrollBody>
  );
};

export default TabBody;
