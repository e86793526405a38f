import { buildPlanOffers } from "../planOffers";

const MONTHLY = { id: "pro_monthly", displayPrice: "NT$90", price: 90, trialDayCount: null };
const YEARLY = { id: "pro_yearly", displayPrice: "NT$690", price: 690, trialDayCount: 7 };

test("lists the yearly plan first", () => {
  const offers = buildPlanOffers([MONTHLY, YEARLY], true);

  expect(offers.map(({ id }) => id)).toEqual(["pro_yearly", "pro_monthly"]);
});

test.each([
  [690, 36],
  [649, 39],
  [864, 20],
  [1080, null],
  [1200, null],
])("a yearly price of %d saves %s percent", (price, expectedPercent) => {
  const [offer] = buildPlanOffers([MONTHLY, { ...YEARLY, price }], true);

  expect(offer.savingPercent).toBe(expectedPercent);
});

test("claims no saving without a monthly price", () => {
  expect(buildPlanOffers([YEARLY], true)[0].savingPercent).toBeNull();
});

test("offers no trial on the monthly plan", () => {
  expect(buildPlanOffers([{ ...MONTHLY, trialDayCount: 7 }], true)[0].trialDayCount).toBeNull();
});
