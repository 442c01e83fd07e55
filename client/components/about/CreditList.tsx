import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { useSetting } from "@/hooks/useSetting";
import type { Credit } from "@/types/catalog";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Directed } from "../Directed";
import { Divider } from "../Divider";
import { SectionLabel } from "../SectionLabel";
import { OutsideLink } from "./OutsideLink";

function shareTerms(one: Credit, other: Credit): boolean {
  return one.credit === other.credit && one.licence === other.licence && one.link === other.link;
}

/** Works from one source are listed together, above their one credit. */
export function CreditList({
  title,
  credits,
}: {
  title: string;
  credits: Credit[];
}): ReactElement | null {
  const language = useSetting("language");
  const worksOf = (source: Credit): Credit[] =>
    credits.filter((other) => shareTerms(source, other));
  const sources = credits.filter((credit) => worksOf(credit)[0] === credit);
  if (sources.length === 0) return null;

  return (
    <>
      <SectionLabel text={title} />
      <Card>
        {sources.map((source, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View>
              <AppText variant="smallStrong">
                {worksOf(source)
                  .map((work) => work.title[language])
                  .join("\n")}
              </AppText>
              <Directed direction="ltr">
                <AppText variant="small" tone="textSecondary">
                  {source.credit}
                </AppText>
                <AppText variant="caption" tone="textSecondary">
                  {source.licence}
                </AppText>
                {source.link !== undefined && (
                  <OutsideLink icon="external-link" url={source.link} />
                )}
              </Directed>
            </View>
          </Fragment>
        ))}
      </Card>
    </>
  );
}
