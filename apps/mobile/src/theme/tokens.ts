export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

/** Minimum heights of touch targets. */
export const touchTarget = { primary: 56, secondary: 48 } as const;

export const layout = {
  gutter: 16,
  tabletBreakpoint: 768,
  desktopBreakpoint: 1024,
  panelWidth: 380,
  contentMaxWidth: 640
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Only elements that float over the map or a poster have a shadow. */
export const floatingShadow = { boxShadow: "0 2px 10px rgba(2, 6, 23, 0.22)" } as const;
