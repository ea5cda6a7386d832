import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import type { PublicUser, ReportTarget } from "@/api/moderation";
import { ListRow, Sheet, Text, useSheet, type SheetController } from "@/components/ui";
import { useIsOnline } from "@/hooks/useIsOnline";
import { requireSignIn } from "@/services/session/requireSignIn";

import { BlockSheet } from "./BlockSheet";
import { ReportSheet } from "./ReportSheet";

interface OptionsSheetProps extends PropsWithChildren {
  sheet: SheetController;
  title: string;
  reportTarget?: ReportTarget;
  blockableUser?: PublicUser;
  onBlocked?: () => void;
}

/** Lists the rows in `children`, then Report and Block, and holds the sheets that those two open. */
export function OptionsSheet({
  sheet,
  title,
  reportTarget,
  blockableUser,
  onBlocked,
  children
}: OptionsSheetProps) {
  const { t } = useTranslation(["moderation", "common"]);
  const isOnline = useIsOnline();
  const reportSheet = useSheet();
  const blockSheet = useSheet();

  function openAfterSignIn(nextSheet: SheetController): void {
    sheet.closeThen(() => requireSignIn(nextSheet.open));
  }

  return (
    <>
      <Sheet {...sheet.sheetProps} title={title}>
        {children}
        {reportTarget && (
          <ListRow
            icon="flag-outline"
            tone="danger"
            title={t(`report.title.${reportTarget.targetType}`)}
            isDisabled={!isOnline}
            onPress={() => openAfterSignIn(reportSheet)}
          />
        )}
        {blockableUser && (
          <ListRow
            icon="ban-outline"
            tone="danger"
            title={t("block.action", { name: blockableUser.displayName })}
            isDisabled={!isOnline}
            onPress={() => openAfterSignIn(blockSheet)}
          />
        )}
        {reportTarget && !isOnline && (
          <Text variant="secondary" color="textMuted">
            {t("common:offline.actionDisabled")}
          </Text>
        )}
      </Sheet>
      {reportTarget && <ReportSheet key={reportTarget.targetId} target={reportTarget} sheet={reportSheet} />}
      {blockableUser && <BlockSheet user={blockableUser} sheet={blockSheet} onBlocked={onBlocked} />}
    </>
  );
}
