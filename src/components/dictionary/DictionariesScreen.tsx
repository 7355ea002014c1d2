import sortBy from "lodash/sortBy";
import { type ReactNode, useState } from "react";

import {
  DICTIONARY_IMPORT_TASK_KEY,
  pickAndImportDictionary,
} from "@/src/actions/dictionary/importDictionary";
import { useAction } from "@/src/hooks/useAction";
import { useRecord, useRecords } from "@/src/hooks/useRecords";
import { useTask } from "@/src/hooks/useTask";

import DictionaryGuide from "./DictionaryGuide";
import { formatDictionaryDetail } from "./dictionaryLabels";
import DictionarySheet from "./DictionarySheet";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import ScreenLayout from "../ui/ScreenLayout";
import ScrollContent from "../ui/ScrollContent";
import TaskProgress from "../ui/TaskProgress";

const DictionariesScreen = (): ReactNode => {
  const dictionaries = sortBy(useRecords("dictionaries"), "importedAt");
  const importTask = useTask(DICTIONARY_IMPORT_TASK_KEY);
  const startImport = useAction(pickAndImportDictionary);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDictionary = useRecord("dictionaries", selectedId);

  return (
    <ScreenLayout title="Dictionaries">
      <ScrollContent>
        {dictionaries.length === 0 ? (
          <DictionaryGuide title="Look up any word, offline" />
        ) : (
          <Card testID="dictionary-list">
            {dictionaries.map((dictionary) => (
              <ListRow
                key={dictionary.id}
                title={dictionary.title}
                detail={formatDictionaryDetail(dictionary)}
                icon="more-vert"
                onPress={() => setSelectedId(dictionary.id)}
              />
            ))}
          </Card>
        )}
        {importTask ? (
          <TaskProgress task={importTask} />
        ) : (
          <Button label="Import dictionary" icon="add" onPress={startImport} />
        )}
        {dictionaries.length > 0 && (
          <DictionaryGuide title="Get another dictionary" />
        )}
      </ScrollContent>
      {selectedDictionary && (
        <DictionarySheet
          dictionary={selectedDictionary}
          onClose={() => setSelectedId(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default DictionariesScreen;
