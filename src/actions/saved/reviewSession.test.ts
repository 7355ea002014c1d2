import { createTestContext } from "@/test/support/createTestContext";
import { seedSavedLine } from "@/test/support/savedLines";

import { deleteSavedLine } from "./deleteSavedLine";
import {
  gradeCurrentLine,
  selectNextLine,
  undoLastGrade,
} from "./reviewSession";

const startSession = async () => {
  const context = await createTestContext();
  await seedSavedLine(context, { id: "first" });
  await seedSavedLine(context, { id: "second" });
  return { context, session: selectNextLine(context, []) };
};

const getFirstLine = ({ database }) =>
  database.getRecord("savedLines", "first");

test("a grade advances to the next due line", async () => {
  const { context, session } = await startSession();
  const { currentLine } = await gradeCurrentLine(context, session, "Good");
  expect(currentLine.id).toBe("second");
});

test("a double tap counts as one review", async () => {
  const { context, session } = await startSession();
  await gradeCurrentLine(context, session, "Good");
  await gradeCurrentLine(context, session, "Good");
  expect(getFirstLine(context).schedule.reviewCount).toBe(1);
});

test("undo restores the line and its schedule", async () => {
  const { context, session } = await startSession();
  const gradedSession = await gradeCurrentLine(context, session, "Easy");
  expect(await undoLastGrade(context, gradedSession)).toEqual(session);
  expect(getFirstLine(context)).toEqual(session.currentLine);
});

test("a grade does not restore a line that another tab deleted", async () => {
  const { context, session } = await startSession();
  await deleteSavedLine(context, "first");
  await gradeCurrentLine(context, session, "Good");
  expect(getFirstLine(context)).toBeUndefined();
});
