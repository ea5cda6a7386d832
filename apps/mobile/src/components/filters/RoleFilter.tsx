import { useTranslation } from "react-i18next";

import { ChipGroup, Section, Text, type SheetController } from "@/components/ui";
import { useActiveFilters } from "@/hooks/map/useActiveFilters";
import { requireSignIn } from "@/services/session/requireSignIn";
import { updateFilters } from "@/stores/filtersStore";
import { useSessionUser } from "@/stores/sessionStore";
import { type Filters, ROLES } from "@/utilities/filters/filters";

export function RoleFilter({ sheet }: { sheet: SheetController }) {
  const { t } = useTranslation("filters");
  const selectedRole = useActiveFilters().role;
  const isSignedIn = useSessionUser() !== null;

  function selectRole(role: Filters["role"]): void {
    if (isSignedIn || role === "all") updateFilters({ role });
    else sheet.closeThen(() => requireSignIn(() => updateFilters({ role })));
  }

  return (
    <Section title={t("role.title")}>
      <ChipGroup
        label={t("role.title")}
        values={ROLES}
        getLabel={(role) => t(`role.${role}`)}
        selection={selectedRole}
        onPress={selectRole}
      />
      {!isSignedIn && (
        <Text variant="secondary" color="textMuted">
          {t("role.needsSignIn")}
        </Text>
      )}
    </Section>
  );
}
