import NativeWidgets from '../../specs/NativeWidgets';

// Widgets are visible on the lock screen, so no other field may leave the app.
const PAYLOAD_FIELDS = [
  'title',
  'subtitle',
  'priceLabel',
  'price',
  'badge',
  'emptyText',
];

export function createWidgets() {
  let publishedJson = null;
  return {
    async updateWidget(payload) {
      const payloadJson = JSON.stringify(payload, PAYLOAD_FIELDS);
      // WidgetKit limits the number of reloads a day.
      if (payloadJson !== publishedJson) {
        NativeWidgets.updateWidget(payloadJson);
        publishedJson = payloadJson;
      }
    },
  };
}
