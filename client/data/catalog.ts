import type { Catalog } from "@/types/catalog";
import catalog from "../../assets/generated/catalog.json";

export const CATALOG = catalog as Catalog;
