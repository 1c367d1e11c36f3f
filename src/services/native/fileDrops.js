import NativeFileDrops from '../../specs/NativeFileDrops';

export function createFileDrops() {
  let subscriberCount = 0;

  // Without a subscriber the window refuses drops, so no temporary copy is orphaned.
  function changeSubscriberCount(difference) {
    subscriberCount += difference;
    NativeFileDrops.setEnabled(subscriberCount > 0);
  }

  return {
    subscribeToDrops(listener, onError) {
      const subscriptions = [
        NativeFileDrops.onDrop(listener),
        NativeFileDrops.onDropError(message => onError?.(new Error(message))),
      ];
      changeSubscriberCount(1);
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        changeSubscriberCount(-1);
      };
    },
  };
}
