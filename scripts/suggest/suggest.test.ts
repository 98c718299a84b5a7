import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

const RENT = { id: "rent", locale: "en-GB", now: "2027-01-07T09:30", text: "Pay rent by 3 March" };

test("suggest answers each case of a file saved on Windows, and names a bad line and its cause", () => {
  const folder = mkdtempSync(join(tmpdir(), "shuttertick-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, "cases.jsonl");
  const cases = [
    RENT,
    { ...RENT, now: "2027-02-30T09:30" },
    { ...RENT, text: null },
    { ...RENT, id: 2, locale: "en_gb" },
  ];
  writeFileSync(
    file,
    `\uFEFF${cases.map((each) => JSON.stringify(each)).join("\r\n\r\n")}\r\n{"id":`,
  );

  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/suggest/suggest.ts", file],
    { encoding: "utf8" },
  );
  const noPayment = { amount: null, currency: null, iban: null, reference: null };
  const answer = { title: "Pay rent", date: "2027-03-03", time: null, next: [], ...noPayment };
  expect(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { id: "rent", ...answer },
    { id: 2, ...answer },
  ]);
  expect(stderr).toContain('line 3: "now" must be a local time');
  expect(stderr).toContain(
    'line 5: a case needs one of "text", "typed", "photo", "pages" and "pdf"',
  );
  expect(stderr).toContain("line 8: each line must be one JSON object");
  expect(status).toBe(1);
});
