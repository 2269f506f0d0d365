import { ChoiceMark, Column, Tappable, Words } from '..';
import { createStyles } from '../../theme';
import { dotted } from '../../utils/words';
import { billedPrice, monthlyShare, PLAN_LABELS } from './prices';

export function PlanChoice({ plans, chosen, onChoose }) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <Tappable
          key={plan.id}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan.id)}
          style={[styles.plan, plan === chosen && styles.chosen]}
        >
          <Column grow>
            <Words variant="heading">{billedPrice(plan)}</Words>
            <Words variant="small" color="inkSoft">
              {dotted(PLAN_LABELS[plan.id], monthlyShare(plan))}
            </Words>
          </Column>
          <ChoiceMark selected={plan === chosen} />
        </Tappable>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors, corners, space }) => ({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.actionEdge, backgroundColor: colors.actionWash },
}));
