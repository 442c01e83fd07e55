import type { Credit } from "@/types/catalog";

export type Rights = Pick<Credit, "credit" | "licence" | "link">;

export function toCredit(kind: Credit["kind"], title: Credit["title"], rights: Rights): Credit {
  return { kind, title, credit: rights.credit, licence: rights.licence, link: rights.link };
}
