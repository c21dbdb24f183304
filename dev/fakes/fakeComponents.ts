import type { PlatformComponents } from "../../src/components/PlatformComponents";
import { FakeDatePicker } from "./FakeDatePicker";
import { FakeGradient } from "./FakeGradient";

export const fakeComponents: PlatformComponents = {
  Gradient: FakeGradient,
  DatePicker: FakeDatePicker,
};
