/**
 * One write to a drink by a user.
 *
 * @typedef {object} Version
 * @property {object} row
 * @property {Set<Version>} ancestors The versions that its author had seen.
 * @property {Set<string>} allowedEmails The accounts that the user put it in.
 */

const getVersionKey = ({ id, updatedAt, amountMl, deleted }) =>
  `${id} ${updatedAt} ${amountMl} ml${deleted ? ' deleted' : ''}`;

function describeReversal(currentRow, newerRow) {
  if (newerRow.deleted && !currentRow.deleted) {
    return 'A deleted drink returned';
  }
  return currentRow.deleted ? 'A drink was lost' : 'An edit was lost';
}

/**
 * The simulation's oracle. It records what users did and what they had seen,
 * and never compares timestamps: of two concurrent writes either may win, but
 * no write may lose to a version that its author had seen.
 */
export function createOracle() {
  const versionsByKey = new Map();
  const violations = [];
  /** Versions that an account must hold or have superseded. */
  const requirements = [];

  const findVersion = row => versionsByKey.get(getVersionKey(row));

  function addViolation(message, row, email) {
    violations.push(`${message}: ${getVersionKey(row)} in ${email}`);
  }

  function createDeviceOracle() {
    let ownerEmail = null;
    let seenVersions = new Set();
    let ownVersions = [];

    return {
      getOwnerEmail: () => ownerEmail,

      recordWrite(row) {
        const version = findVersion(row) ?? {
          row,
          ancestors: new Set(),
          allowedEmails: new Set(),
        };
        for (const seenVersion of seenVersions) {
          if (seenVersion.row.id === row.id && seenVersion !== version) {
            version.ancestors.add(seenVersion);
          }
        }
        versionsByKey.set(getVersionKey(row), version);
        version.allowedEmails.add(ownerEmail);
        seenVersions.add(version);
        ownVersions.push(version);
      },

      recordPull(rows) {
        rows
          .map(findVersion)
          .filter(Boolean)
          .forEach(version => seenVersions.add(version));
      },

      /** @param {object[]} mergedRows The drinks that the user agreed to upload. */
      recordSignIn(email, mergedRows) {
        if (email !== ownerEmail) {
          ownerEmail = email;
          ownVersions = mergedRows.map(findVersion);
          seenVersions = new Set(ownVersions);
          ownVersions.forEach(version => version.allowedEmails.add(email));
        }
      },

      recordLocalErase() {
        ownerEmail = null;
        seenVersions = new Set();
        ownVersions = [];
      },

      /** Requires the owner's account to receive every write still held. */
      requireOwnVersions() {
        ownVersions.forEach(version =>
          requirements.push({ email: ownerEmail, version }),
        );
      },
    };
  }

  return {
    violations,
    createDeviceOracle,

    recordPush(email, rows) {
      for (const row of rows) {
        const version = findVersion(row);
        if (version?.allowedEmails.has(email)) {
          requirements.push({ email, version });
        } else {
          addViolation(
            "A row was uploaded without the user's choice",
            row,
            email,
          );
        }
      }
    },

    /** @param {(email: string) => object[]} listServerRows With tombstones. */
    checkRequirements(listServerRows) {
      for (const { email, version } of requirements) {
        const { row, ancestors } = version;
        const currentRow = listServerRows(email).find(
          ({ id }) => id === row.id,
        );
        if (!currentRow) {
          addViolation('A drink was lost', row, email);
        } else if (ancestors.has(findVersion(currentRow))) {
          addViolation(describeReversal(currentRow, row), row, email);
        }
      }
    },
  };
}
