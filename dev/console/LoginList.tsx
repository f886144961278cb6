import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export function LoginList() {
  return (
    <section aria-label="Test logins">
      <h2>Test logins</h2>
      <table>
        <tbody>
          {Object.values(TEST_LOGINS).map(({ role, email, phone }) => (
            <tr key={role}>
              <th scope="row">{role}</th>
              <td>
                {email} <small>{phone}</small>
              </td>
            </tr>
          ))}
        </tbody>
      </table>
      <p>
        Password: <code>{TEST_PASSWORD}</code>
      </p>
    </section>
  );
}
