import { convertTournament } from "@/utilities/details/detailItem";

import { createTournament } from "../../../dev/inMemoryApi/factories";

it.each([
  ["Clos Jouve", "Lyon", "Clos Jouve, Lyon"],
  ["Clos Jouve", "clos jouve, Lyon", "clos jouve, Lyon"],
  ["Clos Jouve", "", "Clos Jouve"],
  ["", "Lyon", "Lyon"],
  ["", "", "45.5256, 4.8743"]
])("locates pitchName=%j and address=%j as %j", (pitchName, address, expectedLocation) => {
  expect(convertTournament(createTournament({ pitchName, address })).location).toBe(expectedLocation);
});
