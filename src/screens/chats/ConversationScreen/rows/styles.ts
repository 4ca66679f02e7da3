import { createStyles } from '../../../../theme';

export const useStyles = createStyles(
  ({ borderWidths, colors, isLargeText, radii, sizes, spacing, typography, opacities }) => {
    const row = { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs };
    const indentedRow = { paddingLeft: sizes.touchTarget + spacing.xxs };
    const bubble = {
      maxWidth: isLargeText ? '94%' : '82%',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm - borderWidths.thin,
      borderRadius: radii.bubble,
      borderWidth: borderWidths.thin,
    } as const;
    const metadata = { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs } as const;

    return {
      incomingRow: { ...row, alignItems: 'flex-start' },
      outgoingRow: { ...row, alignItems: 'flex-end' },
      indentedRow,
      // Only a bubble of large text reaches the checkbox. Indenting any other would rewrap it.
      selectableOutgoingRow: isLargeText ? indentedRow : {},
      firstRow: { paddingTop: spacing.xs + spacing.xxs },
      pressedRow: { backgroundColor: colors.pressed },
      markedRow: { backgroundColor: colors.highlight },
      selectedRow: { backgroundColor: colors.primarySoft },
      // Left of the row, so that the swipe brings it into view.
      replyHint: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: -spacing.xxl,
        justifyContent: 'center',
      },
      senderAvatar: {
        position: 'absolute',
        top: 0,
        left: spacing.xxs,
        alignItems: 'center',
        justifyContent: 'center',
      },

      incomingBubble: {
        ...bubble,
        borderBottomLeftRadius: radii.xs,
        borderColor: colors.border,
        backgroundColor: colors.surface,
      },
      outgoingBubble: {
        ...bubble,
        borderBottomRightRadius: radii.xs,
        borderColor: colors.primary,
        backgroundColor: colors.primary,
      },
      continuedIncomingBubble: { borderTopLeftRadius: radii.xs },
      continuedOutgoingBubble: { borderTopRightRadius: radii.xs },
      mediaBubble: { paddingTop: spacing.xs },
      pollBubble: { width: sizes.promptMaxWidth },
      pollOnPrimary: {
        marginHorizontal: -spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
      },
      deletedBubble: { borderColor: colors.border, backgroundColor: colors.field },
      forwardedLabel: { ...metadata, gap: spacing.xs },

      inlineMetadata: { ...metadata, position: 'absolute', right: spacing.md, bottom: spacing.sm },
      blockMetadata: { ...metadata, alignSelf: 'flex-end' },
      time: { ...typography.caption, color: colors.textSecondary },
      timeOnPrimary: { ...typography.caption, color: colors.onPrimarySecondary },

      quote: {
        justifyContent: 'center',
        marginTop: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
        borderLeftWidth: borderWidths.indicator,
        borderColor: colors.primaryText,
        backgroundColor: colors.primarySoft,
      },
      quoteOnPrimary: {
        borderColor: colors.onPrimarySecondary,
        backgroundColor: colors.primaryInset,
      },

      failedFooter: { flexDirection: 'row', alignItems: 'center' },
      collapsedRow: {
        ...row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
      },
      collapsedText: { flexShrink: 1 },

      historyNotice: { marginTop: spacing.lg, marginHorizontal: spacing.md },
      daySeparator: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
      unreadSeparator: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
      },
      unreadLine: {
        flex: 1,
        height: borderWidths.thin,
        backgroundColor: colors.accentText,
        opacity: opacities.disabled,
      },
    };
  },
);
