// The contract between the app and the page script. The page script imports only its types.
import { z } from 'zod';
import { connectionMessageSchemas, type ConnectionCommand } from './connectionMessages';
import { deliveryMessageSchemas, type DeliveryCommand } from './deliveryMessages';
import { inspectionMessageSchemas, type InspectionCommand } from './inspectionMessages';
import { kioskMessageSchemas, type KioskCommand } from './kioskMessages';
import { printingMessageSchemas, type PrintingCommand } from './printingMessages';

/** Sent by the app to the page script. */
export type PageCommand =
  ConnectionCommand | DeliveryCommand | InspectionCommand | KioskCommand | PrintingCommand;

export const pageMessageSchema = z.discriminatedUnion('type', [
  ...connectionMessageSchemas,
  ...deliveryMessageSchemas,
  ...inspectionMessageSchemas,
  ...kioskMessageSchemas,
  ...printingMessageSchemas,
]);

/** Sent by the page script to the app, and untrusted. */
export type PageMessage = z.output<typeof pageMessageSchema>;

export type PageCommandOf<Type extends PageCommand['type']> = Extract<PageCommand, { type: Type }>;
export type PageMessageOf<Type extends PageMessage['type']> = Extract<PageMessage, { type: Type }>;
