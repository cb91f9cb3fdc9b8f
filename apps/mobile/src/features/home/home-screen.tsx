import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Button, Column, EmptyState, ListRow, Loaded, Row } from '../../ui';
import { ExpiredSessionNotice } from '../accounts/account-section';
import { AdvisorButton } from '../advisor/advisor-button';
import { TaxReadiness } from '../readiness/tax-readiness';
import { BankNotice } from '../banks/bank-notice';
import { GettingPaid } from '../payments/getting-paid';
import { TabScreen } from '../shell/tab-screen';
import { RunningShift, StartShift } from '../tracking/shift-control';
import { TrackingHealth } from '../tracking/tracking-health';
import { MonthSummary } from './month-summary';
import { areBooksNew, yearsOnHome } from './queries';
import { WaitingSection } from './waiting-section';
import { YearSection } from './year-section';

export function HomeScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const today = useToday();
  const query = useLive(yearsOnHome, business.id, today);
  const isNew = useLive(areBooksNew, business.id, today).data;
  return (
    <TabScreen title={t`Home`} actions={<AdvisorButton />}>
      <ExpiredSessionNotice />
      <TrackingHealth />
      <BankNotice />
      <RunningShift />
      <Loaded query={query}>
        {(years) => (
          <>
            {years.length === 0 ? (
              <EmptyState title={t`Add your first transaction or take a drive.`} />
            ) : (
              <MonthSummary />
            )}
            <Row gap="sm" wrap>
              <Button
                grow
                icon={Plus}
                label={t`Transaction`}
                spokenLabel={t`Add a transaction`}
                onPress={() => router.navigate('/transaction/new')}
              />
              <Button
                grow
                variant="secondary"
                icon={Camera}
                label={t`Receipt`}
                spokenLabel={t`Scan a receipt`}
                onPress={() => router.navigate('/scan')}
              />
            </Row>
            <Column>
              <WaitingSection />
              <StartShift />
              {isNew && (
                <ListRow
                  icon={FileUp}
                  title={t`Bring in your past records`}
                  detail={t`Bank statements and mileage logs`}
                  href="/import"
                />
              )}
            </Column>
            <GettingPaid />
            {years.map((year) => (
              <Fragment key={year}>
                <YearSection year={year} />
                <TaxReadiness business={business} year={year} />
              </Fragment>
            ))}
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
