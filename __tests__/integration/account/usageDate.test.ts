import { createObservable } from "../../../src/core/observable";
import { failRequests, interceptRequests } from "../../support/interceptRequests";
import { startTestPhone, type TestPhone } from "../../support/testPhone";
import { setUpServerPerFile } from "../../support/testServer";
import { waitUntil } from "../../support/waitUntil";

const USAGE_ROUTE = "POST /usage";

const server = setUpServerPerFile();

async function openAppOn({ services }: TestPhone, date: string) {
  services.isForeground.setState(false);
  services.clock.setNow(`${date}T09:00:00+09:00`);
  services.isForeground.setState(true);
  await waitUntil(() => services.storage.items.get("lastUsageDate") === JSON.stringify(date));
}

function listReportedDates(requests: ReturnType<typeof interceptRequests>) {
  return requests
    .filter(({ route }) => route === USAGE_ROUTE)
    .map(({ body }) => JSON.parse(body).date);
}

test("reports each date once, also across a restart", async () => {
  const requests = interceptRequests(server);
  const phone = await startTestPhone(server);
  await openAppOn(phone, "2027-03-10");

  await openAppOn(await phone.restart(), "2027-03-11");

  expect(listReportedDates(requests)).toEqual(["2027-03-10", "2027-03-11"]);
});

test("reports no date on which the app ran only in the background", async () => {
  const requests = interceptRequests(server);
  const phone = await startTestPhone(server, { isForeground: createObservable(false) });

  await openAppOn(phone, "2027-03-11");

  expect(listReportedDates(requests)).toEqual(["2027-03-11"]);
});

test("sends the date with no token or identifier while signed in", async () => {
  const phone = await startTestPhone(server);
  await phone.signIn();
  const requests = interceptRequests(server);

  await openAppOn(phone, "2027-03-11");

  const { headers, query, body } = requests.find(({ route }) => route === USAGE_ROUTE);
  expect({ headers, query, body }).toEqual({
    headers: { "Content-Type": "application/json" },
    query: "",
    body: '{"date":"2027-03-11"}',
  });
});

test("tries again after a failure", async () => {
  failRequests(server, USAGE_ROUTE);
  const phone = await startTestPhone(server);
  await waitUntil(() => jest.mocked(fetch).mock.calls.length > 0);
  const requests = interceptRequests(server);

  await openAppOn(phone, "2027-03-10");

  expect(listReportedDates(requests)).toEqual(["2027-03-10"]);
});
