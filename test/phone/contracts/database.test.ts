import { expect } from "vitest";

import { contract } from "./contract";

async function withNote(database, text) {
  const connection = await database.open();
  await connection.query("create table notes (text unique)");
  await connection.query("insert into notes values (?)", [text]);
  return connection;
}

contract("rows come as arrays, with values as they went in", async ({ database }) => {
  const { query } = await database.open();
  const values = ["Grüße 🧾", 1_799_310_600_000, 0.5, null];
  expect(await query("select ? as a, ? as a, ?, ?", values)).toEqual([values]);
  expect(await query("select 1 where 0")).toEqual([]);
});

contract("one statement can run twice at once, and again after it failed", async ({ database }) => {
  const { query } = await withNote(database, "a");
  const pair = (value) => query("select ? union all select text from notes", [value]);
  expect(await Promise.all([pair(1), pair(2)])).toEqual([
    [[1], ["a"]],
    [[2], ["a"]],
  ]);

  await expect(query("insert into notes values (?)", ["a"])).rejects.toThrow(/UNIQUE/);
  await query("insert into notes values (?)", ["b"]);
  expect(await query("select count(*) from notes")).toEqual([[2]]);
});

contract("a copy can be opened, and can replace the database", async ({ database }) => {
  const connection = await withNote(database, "kept");
  await connection.copyTo("copy.db");
  await connection.query("delete from notes");

  const copy = await database.openFile("copy.db");
  expect(await copy.query("select * from notes")).toEqual([["kept"]]);
  await copy.close();
  await connection.replaceFrom("copy.db");
  await connection.close();
  expect(await (await database.open()).query("select * from notes")).toEqual([["kept"]]);
});

contract("a file that is gone replaces nothing", async ({ database }) => {
  const connection = await withNote(database, "kept");
  await expect(connection.replaceFrom("gone.db")).rejects.toThrow();
  expect(await connection.query("select * from notes")).toEqual([["kept"]]);
});
