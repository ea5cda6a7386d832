import { useTranslation } from "react-i18next";

import type { PublicUser } from "@/api/moderation";
import { OptionsSheet } from "@/components/moderation/OptionsSheet";
import { ListRow, type SheetController } from "@/components/ui";
import { useAddToCalendar } from "@/hooks/details/useAddToCalendar";
import type { DetailItem } from "@/utilities/details/detailItem";
import { openPostAgain } from "@/utilities/details/openPostAgain";
import { goBack } from "@/utilities/navigation/goBack";

interface ItemOptionsSheetProps {
  item: DetailItem;
  sheet: SheetController;
  hasEnded: boolean;
  /** The organizer of a game, whom other users can block. */
  organizer?: PublicUser;
}

export function ItemOptionsSheet({ item, sheet, hasEnded, organizer }: ItemOptionsSheetProps) {
  const { t } = useTranslation("games");
  const addItemToCalendar = useAddToCalendar(item);
  return (
    <OptionsSheet
      sheet={sheet}
      title={item.name}
      reportTarget={item.isOwn ? undefined : { targetType: item.kind, targetId: item.id }}
      blockableUser={item.isOwn ? undefined : organizer}
      onBlocked={goBack}
    >
      {!hasEnded && (
        <ListRow
          icon="calendar-outline"
          title={t("detail.addToCalendar")}
          onPress={() => sheet.closeThen(addItemToCalendar)}
        />
      )}
      {item.isOwn && (
        <ListRow
          icon="repeat"
          title={t("detail.postAgain")}
          subtitle={t("detail.postAgainHint")}
          onPress={() => sheet.closeThen(() => openPostAgain(item))}
        />
      )}
    </OptionsSheet>
  );
}
