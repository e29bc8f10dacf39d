import { Amount, Card, LineRow, Totals } from '../../../../components';
import { formatUnitQuantity } from '../../../../utils/stock';

/** The lines and totals of an estimate or an order, as the status page shows them. */
export default function EstimateLines({ source }) {
  return (
    <>
      <Card isList>
        {source.lines.map(({ name, qty, unit, gross }, index) => (
          <LineRow key={index} title={name} subtitle={formatUnitQuantity(qty, unit)}>
            <Amount value={gross} />
          </LineRow>
        ))}
      </Card>
      <Totals totals={source} />
    </>
  );
}
