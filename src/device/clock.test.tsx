import { AppState } from 'react-native';

import { onEachMinute } from './clock';

/** Like Hermes, this keeps the offsets of the 32 spans of time that were last asked about. */
function rememberOffsets() {
  const readOffset = Date.prototype.getTimezoneOffset;
  let spans = [];
  return jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    const span = spans.find(({ at }) => Math.abs(at - this) < 19 * 86_400_000) ?? {
      at: +this,
      offset: readOffset.call(this),
    };
    spans = [span, ...spans.filter((other) => other !== span)].slice(0, 32);
    return span.offset;
  });
}

test('a change of zone is seen on resuming, though the engine remembers the old offset', () => {
  const remembered = rememberOffsets();
  const offsets = [];
  const note = () => offsets.push(new Date().getTimezoneOffset());
  const stop = onEachMinute(note);
  note();
  setTimeZone('Asia/Jakarta');
  note();
  AppState.change('active');
  stop();
  remembered.mockRestore();
  expect(offsets).toEqual([-180, -180, -420]);
});
