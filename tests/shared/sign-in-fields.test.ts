import { describe, expect, it } from "vitest";

import { codeSchema, emailSchema } from "@/shared/api/auth";

describe("emailSchema", () => {
  it.for([
    [" Maya@Example.com ", "maya@example.com"],
    ["maya+french@mail.example.co.uk", "maya+french@mail.example.co.uk"],
    ["O’Brien@example.com", "o'brien@example.com"],
  ])("normalizes %j to %j", ([input, expected]) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.for([
    "",
    "maya",
    "maya@example",
    "maya@example.com, lea@example.com",
    "maya@example.com\nBcc: a@example.com",
    "ma\0ya@example.com",
  ])("rejects %j with an example", (input) => {
    expect(emailSchema.safeParse(input).error?.issues[0]?.message).toBe(
      "Enter an email address like name@example.com.",
    );
  });
});

describe("codeSchema", () => {
  it.for(["482193", "482 193", " 482-193\n", "４８２１９３"])("reads %j as 482193", (input) => {
    expect(codeSchema.parse(input)).toBe("482193");
  });

  it.for(["", "48219", "4821934", "abcdef"])("rejects %j", (input) => {
    expect(codeSchema.safeParse(input).success).toBe(false);
  });
});
