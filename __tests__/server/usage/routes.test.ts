import { setUpServerPerFile } from "../../support/testServer";

const server = setUpServerPerFile();

test("stores only how many phones reported each date", async () => {
  const dates = ["2027-03-09", "2027-03-10", "2027-03-10"];

  await Promise.all(dates.map((date) => server.sendRequest("POST", "/usage", { body: { date } })));

  expect((await server.pool.query("SELECT * FROM usage_days ORDER BY date")).rows).toEqual([
    { date: "2027-03-09", phone_count: 1 },
    { date: "2027-03-10", phone_count: 2 },
  ]);
});

test.each([
  [{ date: "2027-03-10", deviceId: "1" }, "deviceId"],
  [{ date: "2027-13-01" }, "body.date"],
  [{ date: "2030-01-01" }, "current date"],
])("refuses %j", async (body, cause) => {
  const response = await server.sendRequest("POST", "/usage", { body });

  expect([response.status, response.body.error.message]).toEqual([
    400,
    expect.stringContaining(cause),
  ]);
});
