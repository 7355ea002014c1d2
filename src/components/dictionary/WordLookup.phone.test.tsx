import { NavigationContainer } from "@react-navigation/native";
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";

import {
  buildTermRow,
  buildYomitanZip,
} from "@/dev/dictionary/buildYomitanZip";
import { AppContextProvider } from "@/src/hooks/useAppContext";
import { createTestContext } from "@/test/support/createTestContext";
import { importArchive } from "@/test/support/dictionaries";

import WordLookup from "./WordLookup";

configure({ asyncUtilTimeout: 20_000 });

const LINE = {
  cue: { text: "寿司を食べた。" },
  language: "ja",
  pairedText: "",
};

/** Renders the line for a premium learner and taps 食べた. */
const renderWithEntry = async () => {
  const context = await createTestContext();
  const row = buildTermRow("食べる", ["to eat"], {
    reading: "たべる",
    wordClasses: "v1",
  });
  await importArchive(context, buildYomitanZip([row]));
  const openReader = jest.spyOn(context.services.files, "openReader");
  const onChooseWord = jest.fn();
  render(
    <AppContextProvider value={context}>
      <NavigationContainer>
        <WordLookup
          line={LINE}
          isSelectable
          onSelectText={jest.fn()}
          onChooseWord={onChooseWord}
        />
      </NavigationContainer>
    </AppContextProvider>,
  );
  fireEvent.press(await screen.findByLabelText("食べた"));
  await screen.findByText("to eat");
  return { onChooseWord, reader: await openReader.mock.results[0].value };
};

test("tapping a word reports its entry", async () => {
  const { onChooseWord } = await renderWithEntry();
  expect(onChooseWord).toHaveBeenLastCalledWith({
    surfaceForm: "食べた",
    headword: "食べる",
    reading: "たべる",
    meanings: ["to eat"],
  });
});

test("tapping the word again clears it", async () => {
  const { onChooseWord } = await renderWithEntry();
  fireEvent.press(screen.getByLabelText("食べた"));
  expect(onChooseWord).toHaveBeenLastCalledWith(null);
});

test("Select text replaces the words with the selectable line", async () => {
  await renderWithEntry();
  fireEvent.press(screen.getByLabelText("食べた"));
  fireEvent.press(screen.getByText("Select text"));
  expect(screen.getByLabelText("Line text")).toHaveDisplayValue(LINE.cue.text);
  expect(screen.queryByTestId("line-words")).toBeNull();
});

test("unmounting closes the dictionary file", async () => {
  const { reader } = await renderWithEntry();
  const closeReader = jest.spyOn(reader, "close");
  screen.unmount();
  await waitFor(() => expect(closeReader).toHaveBeenCalledTimes(1));
});
