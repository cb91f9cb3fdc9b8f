import type { Id } from '@mileage/core/id';
import { useState } from 'react';
import type { Reader } from '../../db/store';
import { useBusiness, useLive } from '../../runtime';
import { Loaded } from '../../ui';
import { listVehicles } from '../vehicles/queries';
import { ChooseFileStep } from './choose-file-step';
import type { ImportResult } from './import-file';
import type { OpenedFile } from './open-file';
import { PreviewStep } from './preview-step';
import { listAccounts } from './queries';

const listDestinations = async (reader: Reader, businessId: Id) => ({
  accounts: await listAccounts(reader, businessId),
  vehicles: await listVehicles(reader, businessId),
});

export function ImportScreen() {
  const [{ file, result }, setStep] = useState<{ file?: OpenedFile; result?: ImportResult }>({});
  return (
    <Loaded query={useLive(listDestinations, useBusiness().id)}>
      {({ accounts, vehicles }) =>
        file ? (
          <PreviewStep
            file={file}
            accounts={accounts}
            vehicles={vehicles}
            onClose={(imported) => setStep({ result: imported })}
          />
        ) : (
          <ChooseFileStep
            accounts={accounts}
            result={result}
            onOpen={(opened) => setStep({ file: opened })}
          />
        )
      }
    </Loaded>
  );
}
