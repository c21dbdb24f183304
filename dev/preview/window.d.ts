import type { RunningApp } from "../../src/app/startApp";
import type { SessionRepository } from "../../src/core/records/SessionRepository";
import type { FakeServices } from "../fakes/createFakeServices";

declare global {
  interface Window {
    /** For the browser console, Chromium tests and screenshot scenes. */
    hapjang: { services: FakeServices; app: RunningApp; sessionRepository: SessionRepository };
  }
}
