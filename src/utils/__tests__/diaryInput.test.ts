import { parseCompanions, parseSpending } from "../diaryInput";

describe("parseSpending", () => {
  it.each([
    "1280",
    "1,280",
    "１２８０",
    "１，２８０",
    "NT$1280",
    "nt$ 1,280 ",
    "＄1280",
    "1280元",
    "1280.00",
  ])("reads %j as 1280", (text) => {
    expect(parseSpending(text)).toBe(1280);
  });

  it("reads blank text as 0", () => {
    expect(parseSpending("　")).toBe(0);
  });

  it.each(["-5", "12.5", "1.280", "12,80", "1e3", "300+200", "NT$"])("rejects %j", (text) => {
    expect(parseSpending(text)).toBeNull();
  });
});

describe("parseCompanions", () => {
  it("splits on each kind of comma", () => {
    expect(parseCompanions("小安, 阿哲，爸爸、Mary Ann")).toEqual([
      "小安",
      "阿哲",
      "爸爸",
      "Mary Ann",
    ]);
  });

  it("drops blank and repeated names", () => {
    expect(parseCompanions("小安、、 小安，")).toEqual(["小安"]);
  });
});
