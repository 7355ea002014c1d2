import { useMemo } from "react";
import { useStore } from "zustand";

import type { TableName, TableRecord } from "@/src/storage/tables";

import { useAppContext } from "./useAppContext";

/** Re-renders only when the record with `id` changes. */
export const useRecord = <Table extends TableName>(
  table: Table,
  id: string | null,
): TableRecord<Table> | undefined =>
  useStore(useAppContext().database.records, (tables) =>
    id === null ? undefined : tables[table].get(id),
  );

/** Returns all records of `table` in no particular order. */
export const useRecords = <Table extends TableName>(
  table: Table,
): TableRecord<Table>[] => {
  const recordsById = useStore(
    useAppContext().database.records,
    (tables) => tables[table],
  );
  return useMemo(() => [...recordsById.values()], [recordsById]);
};
