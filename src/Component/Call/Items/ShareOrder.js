import Button from '../../../Control/Button/Button';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { shareText } from '../../../Core/share';
import { useFormat } from '../../../Hooks/useFormat';
import { orderText } from '../words';

export default function ShareOrder({ order, products }) {
  const format = useFormat();
  const share = async () => {
    try {
      const outcome = await shareText(orderText(order, products, format), {
        title: `Order from ${order.outletName}`,
      });
      if (outcome === 'copied') toast('Order copied. Paste it in a message.');
    } catch (error) {
      toastFailure(error);
    }
  };
  return (
    <Button
      variant="text"
      icon="share-variant-outline"
      title="Share"
      label="Share the order"
      onPress={share}
    />
  );
}
