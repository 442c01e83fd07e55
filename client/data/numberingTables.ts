import type { NumberingTables } from "@/types/quranFiles";
import tables from "../../assets/generated/numbering.json";

export const NUMBERING_TABLES: NumberingTables = tables;
