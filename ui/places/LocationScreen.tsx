import { useState } from 'react';
import { finishWelcome, useWelcome } from '../../state/account/welcome';
import { askForLocation, useDevicePlace, useLocationAccess } from '../../state/location';
import { usePlaces } from '../../state/places';
import { Doorway } from '../account/Doorway';
import { Point } from '../account/Point';
import { NotificationPrompt } from '../alerts/NotificationPrompt';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { PlaceSearch } from './PlaceSearch';

type Step = 'explain' | 'locate' | 'search' | 'notifications';

const HEADINGS = {
  explain: { title: 'Weather where you are', lead: 'Skyweft works best with your location.' },
  background: {
    title: 'Alerts that follow you',
    lead: 'Storms don’t wait for the app to be open.',
  },
  search: {
    title: 'Choose your place',
    lead: 'You can add more places later.',
  },
  notifications: {
    title: 'Get storm alerts',
    lead: 'One last choice, and your forecast is ready.',
  },
};

function Explanation(props: { busy: boolean; skip: string; onAllow(): void; onSkip(): void }) {
  return (
    <>
      <Card className="gap-4">
        <Point icon="partly-sunny" title="A forecast for your spot">
          It is tuned to the weather station nearest to you.
        </Point>
        <Point icon="thunderstorm" title="Hail and rotation nearby">
          Alerts give a storm’s distance and arrival.
        </Point>
        <Point icon="lock-closed" title="Never your exact position">
          It is rounded to about a kilometre before it leaves this device, and never sold or shared.
        </Point>
        <Button label="Use my location" icon="navigate" busy={props.busy} onPress={props.onAllow} />
      </Card>
      <Button kind="link" label={props.skip} onPress={props.onSkip} />
    </>
  );
}

function BackgroundQuestion({ onDone }: { onDone(): void }) {
  return (
    <>
      <Card className="gap-4">
        <Point icon="navigate" title="Allow location all the time">
          Alerts then watch wherever you go, also while Skyweft is closed.
        </Point>
        <Point icon="location" title="Or keep it as it is">
          Background alerts stay off, and alerts watch your current saved place.
        </Point>
        <Button
          label="Allow in the background"
          onPress={() => void askForLocation('background').then(onDone)}
        />
      </Card>
      <Button kind="link" label="Not now" onPress={onDone} />
    </>
  );
}

/** Follows signing in: asks for location, or else for a place, and then for notifications. */
export function LocationScreen() {
  const { promoError } = useWelcome();
  const access = useLocationAccess();
  const located = useDevicePlace();
  const hasPlaces = Boolean(usePlaces().data?.length);
  const [step, setStep] = useState<Step>('explain');
  const done = () => setStep('notifications');

  function shownStep(): keyof typeof HEADINGS {
    if (step !== 'locate') return step;
    if (!located.data) return located.errorUpdateCount ? 'search' : 'explain';
    const mayAsk = access?.background === 'unasked' || access?.background === 'denied';
    return mayAsk ? 'background' : 'notifications';
  }

  async function allow() {
    setStep('locate');
    if ((await askForLocation('foreground')) !== 'granted') setStep('search');
  }

  const shown = shownStep();
  return (
    <Doorway {...HEADINGS[shown]} alignTop={shown === 'search'}>
      {promoError !== null && shown === 'explain' && <Notice kind="danger">{promoError}</Notice>}
      {shown === 'explain' && (
        <Explanation
          busy={step === 'locate'}
          skip={hasPlaces ? 'Use my saved places' : 'Search for a place instead'}
          onAllow={() => void allow()}
          onSkip={hasPlaces ? done : () => setStep('search')}
        />
      )}
      {shown === 'background' && <BackgroundQuestion onDone={done} />}
      {shown === 'search' && (
        <>
          <PlaceSearch onChosen={done} />
          <Notice icon="navigate" title="Background alerts are off">
            {located.error?.message ?? 'Skyweft can’t follow you without your location.'} Alerts
            watch the place that you choose instead.
          </Notice>
          <Button kind="link" label={hasPlaces ? 'Use my saved places' : 'Skip'} onPress={done} />
        </>
      )}
      {shown === 'notifications' && <NotificationPrompt onDone={finishWelcome} />}
    </Doorway>
  );
}
