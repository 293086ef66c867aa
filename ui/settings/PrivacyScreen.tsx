import { Point } from '../account/Point';
import { Card, CardTitle } from '../Card';
import { Page } from '../Page';
import { Text } from '../Text';

export function PrivacyScreen() {
  return (
    <Page title="Privacy">
      <Card className="gap-1.5 p-5">
        <Text variant="figure">Your data is never sold or shared.</Text>
        <Text>Subscriptions pay for Skyweft. It has no ads, no analytics and no trackers.</Text>
      </Card>
      <Card className="gap-4 p-5">
        <CardTitle title="What leaves this device" />
        <Point icon="navigate" title="A rounded position">
          Coordinates are rounded to two decimals, about a kilometre, before they are sent. They go
          to Skyweft’s own server only.
        </Point>
        <Point icon="chatbubble" title="Your queries">
          Plain language is translated on this device when it can be. Otherwise the text alone goes
          to our server, which may pass it to a language model without your name or position.
        </Point>
      </Card>
      <Card className="gap-4 p-5">
        <CardTitle title="What we keep" />
        <Point icon="person" title="Your account">
          Your e-mail address, a hash of your password, your plan, places, settings, presets and
          recent storm alerts.
        </Point>
        <Point icon="footsteps" title="One position at a time">
          Each position replaces the one before, though a recent alert still says how far its storm
          was from you. Our logs hold no e-mail address, sign-in token or coordinates.
        </Point>
        <Point icon="cloud" title="Weather, apart from you">
          We ask weather agencies about stations and areas, never about people. What the forecast
          learns belongs to a station.
        </Point>
      </Card>
      <Card className="gap-4 p-5">
        <CardTitle title="What you can do" />
        <Point icon="download" title="See all of it">
          “Export my data” in Account gives you everything we hold, as one file.
        </Point>
        <Point icon="trash" title="Remove all of it">
          Deleting your account removes every record of you from our database at once. Signing out
          clears this device.
        </Point>
      </Card>
    </Page>
  );
}
