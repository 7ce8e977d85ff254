import type { Request } from 'express';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findSession } from '../auth/sessions';
import { grantsAccess } from './entitlementRules';
import { getEntitlement } from './getEntitlement';

/** Throws `access_required` for a paid lesson unless the request's token has a trial or a subscription. */
export async function requireLessonAccess(
  dependencies: ApiDependencies,
  request: Request,
  lesson: { free: boolean },
): Promise<void> {
  if (lesson.free) return;
  const entitlement = await getEntitlement(dependencies, await findSession(dependencies, request));
  if (!grantsAccess(entitlement)) {
    throw new ApiError(
      'access_required',
      `The lesson requires full access (entitlement: ${entitlement.status})`,
    );
  }
}
