import { getCalendars } from "expo-localization";

import { formatDate } from "@/lib/format";

describe("formatDate", () => {
  it("formats a date on a device whose time zone has no IANA name", () => {
    const [calendar] = getCalendars();
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, timeZone: "GMT+05:30" }]);

    expect(formatDate("2027-01-13T09:00:00Z", { month: "long" })).toBe("January");
  });
});
