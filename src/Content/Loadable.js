import Empty from '../Control/Display/Empty';
import Notice from '../Control/Display/Notice';
import Spinner from '../Control/Display/Spinner';

export default function Loadable({ data, error, loading, reload, children }) {
  const message = error?.message ?? error;
  // For an ended session, the notice under the header offers to sign in again.
  const retry = reload &&
    error?.status !== 401 && { label: 'Try again', onPress: () => reload() };
  if (data == null) {
    if (error && !loading) {
      return (
        <Empty
          tone="danger"
          icon="alert-circle-outline"
          title="This could not be loaded"
          message={message}
          action={retry}
        />
      );
    }
    return loading ? <Spinner /> : null;
  }
  return (
    <>
      {error ? <Notice tone="danger" message={message} action={retry} /> : null}
      {typeof children === 'function' ? children(data) : children}
    </>
  );
}
