<div><span><h1>Daily Status</h1></span></br>
<center><span><b> CNR Number&nbsp;</b>:KAMS020004482022</span></center>
<center><span><b>Date&nbsp;</b> : 10-03-2025</span></center>
<table>
<tr><td colspan='3'><hr></td></tr>
<tr><td><b>Business</b></td><td>:</td><td>PW1 is  present.

	Call on 21.04.2025.<br /></td></tr>
<tr><td><b>Next Purpose</b></td><td>:</td><td>Evidence</td></tr>
<tr><td><b>Next Hearing Date</b></td><td>:</td><td>22-04-2025</td></tr>
</table></center></td></tr></div>
