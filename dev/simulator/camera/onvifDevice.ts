import { createHash } from 'node:crypto';
import { type OnvifSettings, type PtzVelocity, ZERO_VELOCITY } from '@headgate/domain';

export interface PtzCall {
  operation: 'ContinuousMove' | 'Stop';
  velocity: PtzVelocity;
  /** An XML Schema duration. */
  timeout?: string | undefined;
}

interface SoapResponse {
  status: number;
  xml: string;
}

const PROFILES = `<Profiles token="main"><Name>Main</Name>
  <VideoSourceConfiguration token="source"><Name>Source</Name><SourceToken>sensor</SourceToken></VideoSourceConfiguration>
  <VideoEncoderConfiguration token="encoder"><Encoding>H264</Encoding></VideoEncoderConfiguration>
  <PTZConfiguration token="ptz"><Name>PTZ</Name></PTZConfiguration></Profiles>`;

function readElement(xml: string, name: string): string | undefined {
  return new RegExp(`<${name}\\b[^>]*>([^<]*)`).exec(xml)?.[1];
}

function readVelocity(xml: string): PtzVelocity {
  const readAxis = (element: string, attribute: string): number =>
    Number(new RegExp(`<${element}\\b[^>]* ${attribute}="([^"]*)"`).exec(xml)?.[1] ?? 0);
  return { pan: readAxis('PanTilt', 'x'), tilt: readAxis('PanTilt', 'y'), zoom: readAxis('Zoom', 'x') };
}

/** Verifies the request's WS-Security password digest. */
function isAuthorized(xml: string, { username, password }: OnvifSettings): boolean {
  const digest = createHash('sha1')
    .update(readElement(xml, 'Nonce') ?? '', 'base64')
    .update(`${readElement(xml, 'Created')}${password}`)
    .digest('base64');
  return readElement(xml, 'Username') === username && readElement(xml, 'Password') === digest;
}

function formatDateTime(now: Date): string {
  return `<SystemDateAndTime><UTCDateTime>
    <Time><Hour>${now.getUTCHours()}</Hour><Minute>${now.getUTCMinutes()}</Minute><Second>${now.getUTCSeconds()}</Second></Time>
    <Date><Year>${now.getUTCFullYear()}</Year><Month>${now.getUTCMonth() + 1}</Month><Day>${now.getUTCDate()}</Day></Date>
    </UTCDateTime></SystemDateAndTime>`;
}

function formatServices(url: string): string {
  return ['ver10/device', 'ver10/media', 'ver20/ptz']
    .map(
      (name) =>
        `<Service><Namespace>http://www.onvif.org/${name}/wsdl</Namespace><XAddr>${url}</XAddr></Service>`,
    )
    .join('');
}

function createEnvelope(status: number, body: string): SoapResponse {
  return {
    status,
    xml: `<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope"><s:Body>${body}</s:Body></s:Envelope>`,
  };
}

function createFault(reason: string): SoapResponse {
  return createEnvelope(
    400,
    `<s:Fault><s:Code><s:Value>s:Sender</s:Value></s:Code><s:Reason><s:Text xml:lang="en">${reason}</s:Text></s:Reason></s:Fault>`,
  );
}

/** Answers the ONVIF operations that connecting and steering need. */
export function handleOnvifRequest(
  xml: string,
  settings: OnvifSettings,
  onPtzCall: (call: PtzCall) => void,
): SoapResponse {
  const operation = /:Body\b[^>]*>\s*<(\w+)/.exec(xml)?.[1];
  const createResponse = (content = ''): SoapResponse =>
    createEnvelope(200, `<${operation}Response>${content}</${operation}Response>`);
  if (operation === 'GetSystemDateAndTime') return createResponse(formatDateTime(new Date()));
  if (operation === 'GetServices') return createResponse(formatServices(settings.url));
  if (!isAuthorized(xml, settings)) return createFault('Sender not authorized');

  switch (operation) {
    case 'GetProfiles':
      return createResponse(PROFILES);
    case 'GetVideoSources':
      return createResponse('<VideoSources token="sensor"><Framerate>12</Framerate></VideoSources>');
    case 'ContinuousMove':
      onPtzCall({ operation, velocity: readVelocity(xml), timeout: readElement(xml, 'Timeout') });
      return createResponse();
    case 'Stop':
      onPtzCall({ operation, velocity: ZERO_VELOCITY });
      return createResponse();
    default:
      return createFault('Action not supported');
  }
}
