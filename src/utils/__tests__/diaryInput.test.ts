import { parseCompanions, parseSpending } from "../diaryInput";

describe("parseSpending", () => {
  test.each([
    "1280",
    "1,280",
    "１２８０",
    "１，２８０",
    "NT$1280",
    "nt$ 1,280 ",
    "＄1280",
    "1280元",
    "$1,280",
    "1280$",
    "NTD$1280",
    "新台幣 1280 元",
    "1280.0",
    "1280.00",
  ])("reads %j as 1280", (text) => {
    expect(parseSpending(text)).toBe(1280);
  });

  test("reads blank text as 0", () => {
    expect(parseSpending("　")).toBe(0);
  });
});

describe("parseCompanions", () => {
  test("splits on each kind of comma", () => {
    expect(parseCompanions("小安, 阿哲，爸爸、媽媽；Mary Ann")).toEqual([
      "小安",
      "阿哲",
      "爸爸",
      "媽媽",
      "Mary Ann",
    ]);
  });

  test("drops blank and repeated names", () => {
    expect(parseCompanions("小安、、 小安，")).toEqual(["小安"]);
  });
});
